export async function seedGuestPasses(): Promise<void> {}
