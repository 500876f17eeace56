export const backendAddress = () => process.env.EXPO_PUBLIC_BACKEND_URL ?? '';
