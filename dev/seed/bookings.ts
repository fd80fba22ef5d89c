export async function seedBookings(): Promise<void> {}
