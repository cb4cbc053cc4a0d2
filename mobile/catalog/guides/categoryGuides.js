export const CATEGORY_GUIDES = {
  walls: {
    en: {
      title: "How to check walls",
      steps: [
        "Look at each wall from 2 m in daylight, then shine a torch along it to find bumps and patches.",
        "Hold a 2 m level upright, across and diagonally. Measure the widest gap under it and any lean.",
        "Tap plaster and tiles with a knuckle. A hollow sound means that they have not bonded; plasterboard sounds hollow anyway.",
        "Try a square in the corners where the kitchen, bath or wardrobes will stand.",
        "Feel outside walls and corners for cold and damp, and look behind radiators and doors.",
      ],
    },
    ru: {
      title: "Как проверить стены",
      steps: [
        "Осмотрите каждую стену с 2 м при дневном свете, затем посветите фонарём вдоль неё: проявятся бугры и пятна.",
        "Приложите двухметровый уровень вертикально, горизонтально и по диагонали. Измерьте наибольший просвет и завал.",
        "Простучите штукатурку и плитку. Звук пустоты означает отслоение; гипсокартон звучит так всегда.",
        "Приложите угольник к углам, где встанут кухня, ванна и шкафы.",
        "Проверьте рукой наружные стены и углы на холод и сырость. Загляните за радиаторы и двери.",
      ],
    },
  },
  floor: {
    en: {
      title: "How to check the floor",
      steps: [
        "Walk the whole floor slowly. Listen for creaks and feel for soft spots.",
        "Lay a 2 m level in the middle, along the walls and in the doorway. Measure the widest gap under it.",
        "Tap the screed and every tile. Slide a coin over the joints to find steps.",
        "Lift any protective sheets and look towards the window for scratches and stains.",
        "Follow the skirting round the room and press each threshold strip.",
      ],
    },
    ru: {
      title: "Как проверить пол",
      steps: [
        "Медленно пройдите по всему полу: он не должен скрипеть и прогибаться.",
        "Положите двухметровый уровень в центре, вдоль стен и в проёме. Измерьте наибольший просвет.",
        "Простучите стяжку и каждую плитку. Проведите монетой по швам, чтобы найти уступы.",
        "Поднимите защитную плёнку и посмотрите на пол против света: так видны царапины и пятна.",
        "Осмотрите плинтус по всему периметру и нажмите на каждый порожек.",
      ],
    },
  },
  ceiling: {
    en: {
      title: "How to check the ceiling",
      steps: [
        "Look for water stains first: in corners, above windows and around pipes.",
        "Shine a torch along the ceiling to show cracks, joints and screw heads.",
        "Measure the height in each corner and in the middle, and compare it with the contract.",
        "On a stretch ceiling, check the tension, the edge trim and the collars at pipes and lights.",
      ],
    },
    ru: {
      title: "Как проверить потолок",
      steps: [
        "Сначала поищите следы протечек: в углах, над окнами и вокруг стояков.",
        "Посветите фонарём вдоль потолка: проявятся трещины, стыки и шляпки саморезов.",
        "Измерьте высоту в каждом углу и в центре и сравните с договором.",
        "У натяжного потолка проверьте натяжение, вставку по периметру, обводы труб и светильников.",
      ],
    },
  },
  windows: {
    en: {
      title: "How to check windows",
      steps: [
        "Ask for the film and dirt to be removed. Look through each pane from 2 m in daylight, then from the side.",
        "Open, tilt and lock every sash. It should not rub, need force or swing by itself.",
        "Shut a sheet of paper in the sash on each side. If it slides out freely, the seal is not tight.",
        "Pass a damp hand round the frame and under the sill to feel for draughts.",
        "Put a level on the frame and sill. Look at the outside sill without leaning out.",
      ],
    },
    ru: {
      title: "Как проверить окна",
      steps: [
        "Попросите снять плёнку и отмыть стёкла. Осмотрите каждое с 2 м при дневном свете, затем сбоку.",
        "Откройте, откиньте и закройте каждую створку. Она не должна цеплять раму, идти туго или двигаться сама.",
        "Зажмите створкой лист бумаги с каждой стороны. Если он легко выходит, прижим слабый.",
        "Проведите влажной рукой вдоль рамы и под подоконником: так чувствуется продувание.",
        "Приложите уровень к раме и подоконнику. Осмотрите отлив, не высовываясь из окна.",
      ],
    },
  },
  doors: {
    en: {
      title: "How to check doors",
      steps: [
        "Leave the door half open: it should stay put. Then close it: it should latch without rubbing or rattling.",
        "Try every key and thumb turn from both sides, with the door open and shut.",
        "Check that the gap round the door is even, and put a level on the frame.",
        "Look over both faces, the edges and the architraves. Count the hinge screws.",
        "At the entrance door, check the seals with a sheet of paper, then the viewer and the closer.",
      ],
    },
    ru: {
      title: "Как проверить двери",
      steps: [
        "Оставьте дверь приоткрытой: она должна стоять на месте. Закройте: она не должна тереть и люфтить.",
        "Проверьте все ключи и завёртки с обеих сторон при открытой и закрытой двери.",
        "Убедитесь, что зазор вокруг полотна равномерный, и приложите уровень к коробке.",
        "Осмотрите обе стороны, торцы, наличники и доборы. Проверьте, все ли саморезы есть в петлях.",
        "У входной двери проверьте прижим уплотнителя листом бумаги, затем глазок и доводчик.",
      ],
    },
  },
  electrics: {
    en: {
      title: "How to check electrics",
      steps: [
        "Never touch bare wires or unscrew a cover. Photograph anything doubtful.",
        "Try every socket with a plug-in tester or a phone charger, and every light from each of its switches.",
        "Check that plates are level, firm and tight to the wall, and count them against the plan.",
        "At the consumer unit, read the labels and press the test button of each RCD. It should trip at once.",
        "Try the doorbell and intercom, test stand-alone smoke alarms, and note the meter reading.",
      ],
    },
    ru: {
      title: "Как проверить электрику",
      steps: [
        "Не трогайте оголённые провода и не снимайте крышки. Всё сомнительное сфотографируйте.",
        "Проверьте каждую розетку тестером или зарядкой, а каждый светильник всеми его выключателями.",
        "Убедитесь, что рамки стоят ровно и плотно прилегают. Сверьте число точек с планом.",
        "В щитке проверьте маркировку и нажмите «Тест» на каждом УЗО: оно должно сразу отключиться.",
        "Проверьте звонок, домофон и автономные пожарные извещатели. Запишите показания счётчика.",
      ],
    },
  },
  plumbing: {
    en: {
      title: "How to check plumbing",
      steps: [
        "Run every tap, hot and cold. Watch the pressure, the colour and how soon it runs hot.",
        "Fill each basin and the bath, let them drain, and wipe the joints below with a dry tissue.",
        "Flush the toilet twice. Spray the shower screen and look for water outside it.",
        "Push each fitting gently, look for chips, and follow the sealant all the way round.",
        "Ask the developer to show that the stop valves close. Note each meter's number, seal and reading.",
      ],
    },
    ru: {
      title: "Как проверить сантехнику",
      steps: [
        "Откройте горячую и холодную воду в каждом кране. Оцените напор, цвет и время нагрева.",
        "Наполните и слейте раковины и ванну, затем проведите по соединениям сухой салфеткой.",
        "Дважды спустите воду в унитазе. Полейте душевое ограждение и посмотрите, нет ли воды снаружи.",
        "Слегка покачайте каждый прибор, поищите сколы и осмотрите герметик по всей длине.",
        "Попросите застройщика показать, что краны перекрывают воду. Сверьте номера, пломбы и показания счётчиков.",
      ],
    },
  },
  heating: {
    en: {
      title: "How to check heating",
      steps: [
        "Have the heating turned on when you arrive. Each radiator should warm up evenly.",
        "Wipe valves and joints with a dry tissue and look for stains on the floor below.",
        "Check that radiators are level, firm on their brackets and free of dents.",
        "Turn each thermostat down and up, and wait for the heat to follow.",
        "If the heating is off for the season, record it as not tested.",
      ],
    },
    ru: {
      title: "Как проверить отопление",
      steps: [
        "Попросите включить отопление в начале осмотра. Каждый радиатор должен прогреться равномерно.",
        "Проведите сухой салфеткой по кранам и соединениям, поищите следы воды на полу.",
        "Убедитесь, что радиаторы висят ровно, держатся на кронштейнах и не помяты.",
        "Убавьте и прибавьте каждый терморегулятор и дождитесь, пока изменится нагрев.",
        "Если отопление отключено на лето, запишите, что оно не проверялось.",
      ],
    },
  },
  ventilation: {
    en: {
      title: "How to check ventilation",
      steps: [
        "Open a window a little and hold a sheet of paper to each extract grille. It should cling.",
        "Switch on each fan and the cooker hood. Listen for rattles and check any run-on timer.",
        "Shine a torch into the ducts to look for rubble and loose joints.",
        "Open and close each trickle vent. Run any air conditioner on cool and on heat.",
      ],
    },
    ru: {
      title: "Как проверить вентиляцию",
      steps: [
        "Приоткройте окно и приложите лист бумаги к каждой вытяжной решётке. Он должен прилипнуть.",
        "Включите все вентиляторы и кухонную вытяжку. Послушайте, нет ли дребезга, проверьте таймер.",
        "Посветите фонарём в каналы: в них не должно быть мусора и щелей.",
        "Откройте и закройте приточные клапаны. Включите кондиционер на холод и на тепло.",
      ],
    },
  },
  other: {
    en: {
      title: "How to check everything else",
      steps: [
        "Open every cupboard door and drawer, and look along worktops against the light.",
        "Switch on each appliance and compare its model with the specification.",
        "On the balcony, check the fall and the drain. Try the railing by hand without leaning on it.",
        "Measure the rooms and compare them with the plan in the contract.",
        "Collect the keys, manuals and certificates before you sign.",
      ],
    },
    ru: {
      title: "Как проверить остальное",
      steps: [
        "Откройте все дверцы и ящики, осмотрите столешницы против света.",
        "Включите всю технику и сверьте модели со спецификацией.",
        "На балконе проверьте уклон и водоотвод. Покачайте ограждение рукой, не опираясь на него.",
        "Обмерьте помещения и сравните с планом из договора.",
        "До подписания акта получите ключи, паспорта приборов и инструкции.",
      ],
    },
  },
};
