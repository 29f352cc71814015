/** A model is shown in its first-listed colour until someone chooses another. */
export const getShowcaseColour = (options, modelId) =>
  options.find((option) => option.model_id === modelId && option.kind === 'colour')?.colour_hex;
