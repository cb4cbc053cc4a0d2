export const CATEGORIES = [
  { id: "walls", name: { en: "Walls", ru: "Стены" }, systemType: "finish" },
  { id: "floor", name: { en: "Floor", ru: "Пол" }, systemType: "finish" },
  { id: "ceiling", name: { en: "Ceiling", ru: "Потолок" }, systemType: "finish" },
  { id: "windows", name: { en: "Windows", ru: "Окна" }, systemType: "finish" },
  { id: "doors", name: { en: "Doors", ru: "Двери" }, systemType: "finish" },
  { id: "electrics", name: { en: "Electrics", ru: "Электрика" }, systemType: "utility" },
  { id: "plumbing", name: { en: "Plumbing", ru: "Сантехника" }, systemType: "utility" },
  { id: "heating", name: { en: "Heating", ru: "Отопление" }, systemType: "utility" },
  { id: "ventilation", name: { en: "Ventilation", ru: "Вентиляция" }, systemType: "utility" },
  { id: "other", name: { en: "Other", ru: "Прочее" }, systemType: "finish" },
].map((category, order) => ({ ...category, order }));

/** Returns `categoryId` itself for a category that this catalog version does not have. */
export function getCategoryName(categoryId, language) {
  return CATEGORIES.find(({ id }) => id === categoryId)?.name[language] ?? categoryId;
}
