import { getImagePath } from "../media/imageFiles";

const IMAGE_TYPE = { mimeType: "image/jpeg", getPath: getImagePath };
const FILE_TYPES = {
  photos: { ...IMAGE_TYPE, route: "/photos" },
  floorPlans: { ...IMAGE_TYPE, route: "/floor-plans" },
  documentExports: {
    mimeType: "application/pdf",
    getPath: (id) => `documents/${id}.pdf`,
    route: "/document-exports",
  },
};

export const getLocalPath = (collectionName, id) => FILE_TYPES[collectionName].getPath(id);
export const getRemotePath = (collectionName, id) => `${FILE_TYPES[collectionName].route}/${id}`;
export const getMimeType = (collectionName) => FILE_TYPES[collectionName].mimeType;
