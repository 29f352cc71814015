// Lengths are in points.
export const PAGE_WIDTH = 595.28;
export const PAGE_MARGIN = 44;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const COLUMN_GAP = 20;

export const PDF_COLOURS = {
  text: '#1A1A1A',
  secondary: '#5F6673',
  success: '#166534',
  danger: '#B42318',
  divider: '#E3E6EB',
  panel: '#F3F4F7',
};

/** In order of preference. The first that fits the quote on one page is used. */
export const PDF_LAYOUTS = [
  { pictureWidth: 420, fontSize: 10.5, rowPadding: 5, lineColumnCount: 1 },
  { pictureWidth: 320, fontSize: 9.5, rowPadding: 3, lineColumnCount: 1 },
  { pictureWidth: 240, fontSize: 8.5, rowPadding: 2, lineColumnCount: 2 },
  { pictureWidth: 140, fontSize: 6.5, rowPadding: 1, lineColumnCount: 3 },
];
