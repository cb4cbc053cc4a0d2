import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useSelector } from "react-redux";

import { useAccountKey } from "../hooks/useAccountKey";
import CameraPage from "../pages/CameraPage";
import CatalogSearchPage from "../pages/CatalogSearchPage";
import CompanyProfilePage from "../pages/CompanyProfilePage";
import ConflictReviewPage from "../pages/ConflictReviewPage";
import DefectDetailPage from "../pages/DefectDetailPage";
import DefectListPage from "../pages/DefectListPage";
import DocumentHistoryPage from "../pages/DocumentHistoryPage";
import DocumentPreviewPage from "../pages/DocumentPreviewPage";
import DocumentsPage from "../pages/DocumentsPage";
import FloorPlanPage from "../pages/FloorPlanPage";
import GuidePage from "../pages/GuidePage";
import HandoverDetailsPage from "../pages/HandoverDetailsPage";
import MyDefectsPage from "../pages/MyDefectsPage";
import PhotoMarkupPage from "../pages/PhotoMarkupPage";
import PhotoViewerPage from "../pages/PhotoViewerPage";
import ProjectFormPage from "../pages/ProjectFormPage";
import ProjectPage from "../pages/ProjectPage";
import ReinspectionPage from "../pages/ReinspectionPage";
import ReorderRoomsPage from "../pages/ReorderRoomsPage";
import RoomInspectionPage from "../pages/RoomInspectionPage";
import ShareImportPage from "../pages/ShareImportPage";
import ShareProjectPage from "../pages/ShareProjectPage";
import SignInPage from "../pages/SignInPage";
import SignaturePage from "../pages/SignaturePage";
import VisitsPage from "../pages/VisitsPage";
import MainTabs from "./MainTabs";

const Stack = createNativeStackNavigator();

// Only an edge swipe goes back: rows, tabs and photos handle horizontal swipes themselves.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
// On these pages a drag from the edge draws or pans, so it must not go back.
const FULL_SCREEN_OPTIONS = { animation: "fade", gestureEnabled: false };

export default function RootStack() {
  const isOnboarded = useSelector((state) => state.session.isOnboarded);
  const accountKey = useAccountKey();
  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? "Tabs" : "SignIn"}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name="SignIn" component={SignInPage} />
      <Stack.Screen name="Tabs" component={MainTabs} />
      {/* A new key closes the pages that the previous account left open under Sign-in. */}
      <Stack.Group navigationKey={accountKey}>
        <Stack.Screen name="ProjectForm" component={ProjectFormPage} />
        <Stack.Screen name="Project" component={ProjectPage} />
        <Stack.Screen name="ReorderRooms" component={ReorderRoomsPage} />
        <Stack.Screen name="Guide" component={GuidePage} />
        <Stack.Screen name="RoomInspection" component={RoomInspectionPage} />
        <Stack.Screen name="CatalogSearch" component={CatalogSearchPage} />
        <Stack.Screen name="Camera" component={CameraPage} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="DefectDetail" component={DefectDetailPage} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerPage}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="PhotoMarkup"
          component={PhotoMarkupPage}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen name="DefectList" component={DefectListPage} />
        <Stack.Screen name="MyDefects" component={MyDefectsPage} />
        <Stack.Screen name="FloorPlan" component={FloorPlanPage} />
        <Stack.Screen name="Visits" component={VisitsPage} />
        <Stack.Screen name="Reinspection" component={ReinspectionPage} />
        <Stack.Screen name="Documents" component={DocumentsPage} />
        <Stack.Screen name="DocumentPreview" component={DocumentPreviewPage} />
        <Stack.Screen name="DocumentHistory" component={DocumentHistoryPage} />
        <Stack.Screen name="HandoverDetails" component={HandoverDetailsPage} />
        <Stack.Screen name="Signature" component={SignaturePage} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="CompanyProfile" component={CompanyProfilePage} />
        <Stack.Screen name="ConflictReview" component={ConflictReviewPage} />
        <Stack.Screen name="ShareProject" component={ShareProjectPage} />
        <Stack.Screen
          name="ShareImport"
          component={ShareImportPage}
          getId={({ params }) => params.shareId}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
