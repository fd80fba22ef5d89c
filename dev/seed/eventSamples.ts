export type EventSample = {
  title: string;
  description: string;
  /** "running" starts one to two hours before the seed runs. */
  start: "running" | { dayOffset: number; time: string };
  durationHours: number;
  priceCents: number;
  capacity: number;
  sold: number;
  /** The part of `sold` that belongs to the member test login. */
  memberTicketCount?: number;
};

export const EVENT_SAMPLES: EventSample[] = [
  {
    title: "Open Decks Night",
    description:
      "Twenty-minute slots on the main room system, first come, first served. Bring a USB stick or a bag of records and put your name on the board by the bar.\n\nResidents close the night back to back.",
    start: "running",
    durationHours: 8,
    priceCents: 1500,
    capacity: 80,
    sold: 46,
    memberTicketCount: 2,
  },
  {
    title: "Low End Theory: Dubplate Special",
    description:
      "Four selectors, one hand-built stack and nothing but unreleased cuts. Free earplugs at the door.",
    start: { dayOffset: 2, time: "22:00" },
    durationHours: 6,
    priceCents: 2000,
    capacity: 120,
    sold: 58,
  },
  {
    title: "Demo Listening Circle",
    description:
      "Play one work in progress on the Lab's monitors and get honest notes from the room. Listeners are welcome too.",
    start: { dayOffset: 4, time: "19:00" },
    durationHours: 2,
    priceCents: 0,
    capacity: 30,
    sold: 12,
  },
  {
    title: "Modular Synth Workshop",
    description:
      "Patch your first voice, sequence it and record a take to bring home. Each pair shares a rack, and no experience is needed.",
    start: { dayOffset: 6, time: "14:00" },
    durationHours: 3,
    priceCents: 3500,
    capacity: 16,
    sold: 13,
  },
  {
    title: "All Vinyl, All Night",
    description:
      "Two turntables, a rotary mixer and seven hours of disco, boogie and early house.",
    start: { dayOffset: 9, time: "21:00" },
    durationHours: 7,
    priceCents: 1800,
    capacity: 40,
    sold: 40,
  },
  {
    title: "Student Showcase",
    description:
      "This term's DJ and production students play their first sets for a crowd. Come early and be loud.",
    start: { dayOffset: 16, time: "20:00" },
    durationHours: 5,
    priceCents: 1250,
    capacity: 100,
    sold: 9,
  },
  {
    title: "Basement Frequencies",
    description: "Techno and electro from the residents, with the lights off.",
    start: { dayOffset: -6, time: "22:00" },
    durationHours: 6,
    priceCents: 1800,
    capacity: 120,
    sold: 96,
    memberTicketCount: 1,
  },
  {
    title: "Breaks and Jungle Social",
    description: "Thirty years of breakbeats in one night.",
    start: { dayOffset: -13, time: "21:00" },
    durationHours: 6,
    priceCents: 1500,
    capacity: 100,
    sold: 84,
  },
  {
    title: "Mixdown Masterclass",
    description:
      "One track taken from stems to master, with every decision explained.",
    start: { dayOffset: -20, time: "18:00" },
    durationHours: 3,
    priceCents: 3000,
    capacity: 40,
    sold: 37,
  },
];
