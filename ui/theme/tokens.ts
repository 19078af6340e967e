export const spacing = { xxs: 2, xs: 5, sm: 10, md: 15, lg: 20, xl: 30 } as const;

export const radii = { small: 6, chip: 12, field: 15, card: 20, sheet: 25, pill: 999 } as const;

export const sizes = {
  gutter: 20,
  touchTarget: 44,
  shortHeaderHeight: 54,
  maxContentWidth: 600,
  maxSheetWidth: 500,
  maxShortSheetWidth: 660,
  wideBreakpoint: 768,
  shortBreakpoint: 500,
} as const;

export const springs = {
  control: { stiffness: 1500, damping: 125, mass: 4 },
  dialog: { stiffness: 1900, damping: 130, mass: 4 },
} as const;

/** Only floating layers cast a shadow. */
export const floatingShadow = { boxShadow: "0 4px 18px rgba(0, 0, 0, 0.22)" } as const;
