/** Caps the drawer's fixed lines, so that large text leaves room for the plan. Rows that scroll scale fully. */
export const MAX_DRAWER_FONT_SCALE = 1.3;
