export const PACKING_LISTS = {
  en: [
    {
      id: "documents",
      name: "ID, contract and floor plan",
      purpose: "To compare what was promised with what was built",
    },
    {
      id: "power_bank",
      name: "Power bank",
      purpose: "Photos drain a phone, and the sockets may be dead",
    },
    { id: "torch", name: "Bright torch", purpose: "Side light shows bumps and scratches" },
    {
      id: "level",
      name: "Spirit level, ideally 2 m",
      purpose: "For walls, floors and frames; it doubles as a straightedge",
    },
    {
      id: "tape_measure",
      name: "Tape or laser measure",
      purpose: "For room sizes and ceiling heights",
    },
    { id: "square", name: "Square and steel ruler", purpose: "For corners, gaps and cracks" },
    {
      id: "socket_tester",
      name: "Socket tester and a light bulb",
      purpose: "To try every socket and lamp holder",
    },
    {
      id: "paper",
      name: "Paper and dry tissues",
      purpose: "For airflow, window seals and slow leaks",
    },
    {
      id: "masking_tape",
      name: "Masking tape and a marker",
      purpose: "To mark each defect for the photo",
    },
    { id: "mirror", name: "Small mirror", purpose: "To see behind pipes and on top of doors" },
  ],
  ru: [
    {
      id: "documents",
      name: "Паспорт, договор и план квартиры",
      purpose: "Чтобы сверить обещанное с построенным",
    },
    {
      id: "power_bank",
      name: "Внешний аккумулятор",
      purpose: "Съёмка разряжает телефон, а розетки могут не работать",
    },
    { id: "torch", name: "Яркий фонарь", purpose: "Боковой свет проявляет неровности и царапины" },
    { id: "level", name: "Уровень или правило 2 м", purpose: "Для стен, пола, окон и дверей" },
    {
      id: "tape_measure",
      name: "Рулетка или дальномер",
      purpose: "Для размеров комнат и высоты потолка",
    },
    { id: "square", name: "Угольник и линейка", purpose: "Для углов, зазоров и трещин" },
    {
      id: "socket_tester",
      name: "Тестер розеток и лампочка",
      purpose: "Чтобы проверить розетки и патроны",
    },
    {
      id: "paper",
      name: "Лист бумаги и сухие салфетки",
      purpose: "Для проверки тяги, прижима створок и течей",
    },
    {
      id: "masking_tape",
      name: "Малярный скотч и маркер",
      purpose: "Чтобы отметить дефект перед съёмкой",
    },
    {
      id: "mirror",
      name: "Небольшое зеркало",
      purpose: "Чтобы заглянуть за трубы и на торцы дверей",
    },
  ],
};
