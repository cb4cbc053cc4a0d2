import { useState } from "react";

import CodeRequestSheet from "./CodeRequestSheet";
import CredentialsSheet from "./CredentialsSheet";
import VerificationCodeSheet from "./VerificationCodeSheet";

/** The sheets for signing in, creating an account and resetting a password. Mount while open. */
export default function SignInFlow({ email = "", onSignedIn, onClose }) {
  const [step, setStep] = useState("credentials");
  const [request, setRequest] = useState({ purpose: null, email, password: "", displayName: "" });

  function goToStep(nextStep, changes) {
    setRequest({ ...request, ...changes });
    setStep(nextStep);
  }

  if (step === "credentials") {
    return (
      <CredentialsSheet
        email={request.email}
        onRequestCode={(changes) => goToStep("codeRequest", { ...changes, password: "" })}
        onSignedIn={onSignedIn}
        onClose={onClose}
      />
    );
  }
  if (step === "codeRequest") {
    return (
      <CodeRequestSheet
        request={request}
        onCodeSent={(values) => goToStep("code", values)}
        onBack={(values) => goToStep("credentials", values)}
      />
    );
  }
  return (
    <VerificationCodeSheet
      request={request}
      onSignedIn={onSignedIn}
      onBack={() => goToStep("codeRequest")}
    />
  );
}
