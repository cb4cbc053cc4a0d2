import Banner from "../ui/Banner";
import Button from "../ui/Button";

/** Submits a `form` from useAccountForm, and shows why its last request failed. */
export default function SubmitButton({ form, label }) {
  return (
    <>
      {form.errorMessage && <Banner role="alert" tone="danger" message={form.errorMessage} />}
      <Button label={label} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
