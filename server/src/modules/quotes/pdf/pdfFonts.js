import { fileURLToPath } from 'node:url';

const CJK_RUN = /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]+)/u;

function resolveFontPaths(packageName, family) {
  const resolveWeight = (weight) =>
    fileURLToPath(import.meta.resolve(`${packageName}/${weight}/${family}_${weight}.ttf`));
  return { normal: resolveWeight('400Regular'), bold: resolveWeight('600SemiBold') };
}

// Inter covers Latin, Greek and Cyrillic. A font is read and embedded only when a document uses it.
export const PDF_FONTS = {
  Inter: resolveFontPaths('@expo-google-fonts/inter', 'Inter'),
  NotoSansSC: resolveFontPaths('@expo-google-fonts/noto-sans-sc', 'NotoSansSC'),
};

/** Splits `text` into runs that each name a font with their glyphs. pdfmake has no font fallback. */
export const splitByFont = (text) =>
  text
    .split(CJK_RUN)
    .filter(Boolean)
    .map((run) => ({ text: run, font: CJK_RUN.test(run) ? 'NotoSansSC' : 'Inter' }));
