export const UpdateRequiredScreen = () => null;
