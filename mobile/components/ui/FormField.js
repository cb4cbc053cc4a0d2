import { useController } from "react-hook-form";

/** Binds a `component` that takes `value` and `onChange` to a react-hook-form field. */
export default function FormField({ component: Component, control, name, ...componentProps }) {
  const { field } = useController({ control, name });
  return <Component value={field.value} onChange={field.onChange} {...componentProps} />;
}
