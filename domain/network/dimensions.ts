export const CARD_HEIGHT = 54;
export const LABEL_HEIGHT = 36;
/** The height of a label with a third line, which the layout always reserves. */
export const TALL_LABEL_HEIGHT = 50;
export const SELF_LOOP_MARGIN = 14;
