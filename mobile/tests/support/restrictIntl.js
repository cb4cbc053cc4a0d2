// Leaves only the Intl members that Hermes has, so a library that needs another one fails here too.
const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "getCanonicalLocales", "NumberFormat"];

for (const member of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(member)) delete Intl[member];
}
