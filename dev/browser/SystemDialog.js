import "./systemDialog.css";

/** Each of `buttons` is `{ label, variant, onClick }`; `variant` is a class of the style sheet. */
export default function SystemDialog({ role, title, buttons, isWide, onCancel, children }) {
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      role={role}
      aria-label={title}
      className={isWide ? "system-dialog wide" : "system-dialog"}
      onCancel={onCancel}
    >
      <h2 tabIndex={-1}>{title}</h2>
      {children}
      <footer>
        {buttons.map(({ label, variant, onClick }) => (
          <button key={label} className={variant} onClick={onClick}>
            {label}
          </button>
        ))}
      </footer>
    </dialog>
  );
}
