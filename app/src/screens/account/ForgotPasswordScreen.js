export const ForgotPasswordScreen = () => null;
