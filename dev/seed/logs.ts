export async function seedLogs(): Promise<void> {}
