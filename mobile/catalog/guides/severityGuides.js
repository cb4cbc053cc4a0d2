export const SEVERITY_GUIDES = {
  en: [
    {
      severity: "minor",
      description: "Spoils the look, but everything can be used as normal.",
      example: "A paint run, a scratched handle",
    },
    {
      severity: "major",
      description: "Does not work properly, will get worse, or has to be redone.",
      example: "Hollow plaster, a window that will not close",
    },
    {
      severity: "critical",
      description:
        "Unsafe, or makes the home unfit to live in. Ask for a repair before you move in.",
      example: "A leak, bare wires, a loose railing",
    },
  ],
  ru: [
    {
      severity: "minor",
      description: "Портит вид, но не мешает пользоваться квартирой.",
      example: "Потёк краски, царапина на ручке",
    },
    {
      severity: "major",
      description: "Мешает пользоваться, со временем усилится или требует переделки.",
      example: "Бухтит штукатурка, не закрывается окно",
    },
    {
      severity: "critical",
      description:
        "Опасен или делает квартиру непригодной для жизни. Требуйте устранить до заселения.",
      example: "Течь, оголённые провода, шаткое ограждение",
    },
  ],
};
