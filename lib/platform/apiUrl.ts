/** The backend's address. Undefined in a phone build that was made without one. */
export const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL || undefined;
