export const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL || location.origin;
