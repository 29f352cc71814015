import { useRef } from 'react';

/**
 * Edits the text field `name` of `form` at its cursor. Pass `handleSelectionChange` to the field.
 * `replaceSelection(buildText)` inserts `buildText({ textBefore, selectedText })`.
 */
export function useSelectionEditor(form, name) {
  const selectionRef = useRef({ start: Infinity, end: Infinity });

  const handleSelectionChange = (event) => {
    selectionRef.current = event.nativeEvent.selection;
  };

  const replaceSelection = (buildText) => {
    const text = form.getValues(name);
    const { start, end } = selectionRef.current;
    const textBefore = text.slice(0, start);
    const textToCursor =
      textBefore + buildText({ textBefore, selectedText: text.slice(start, end) });

    selectionRef.current = { start: textToCursor.length, end: textToCursor.length };
    form.setValue(name, textToCursor + text.slice(end), {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setFocus(name);
  };

  return { handleSelectionChange, replaceSelection };
}
