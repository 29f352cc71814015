/** "2019 Volkswagen Golf". */
export const getUsedCarTitle = ({ year, make, model }) => `${year} ${make} ${model}`;
