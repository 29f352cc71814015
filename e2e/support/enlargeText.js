const LARGE_TEXT_SCALE = 1.3;

/** Enlarges the text on the page as a device's text size setting would. A browser has no such setting. */
export const enlargeText = (page) =>
  page.evaluate((scale) => {
    for (const element of document.querySelectorAll('[dir="auto"]:not([data-enlarged])')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      element.dataset.enlarged = 'true';
    }
  }, LARGE_TEXT_SCALE);
