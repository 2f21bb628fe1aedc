import type { Group } from "@/content/roster";

export const GROUP_NAMES: Record<Group, { one: string; many: string; hint: string }> = {
  dabbler: { one: "Dabbler", many: "Dabblers", hint: "Tip up to feed, and jump straight off the water" },
  diver: { one: "Diver", many: "Divers", hint: "Dive to feed, and most run to take off" },
  "sea-duck": { one: "Sea duck", many: "Sea ducks", hint: "Coasts and big lakes, low over the waves" },
  goose: { one: "Goose", many: "Geese", hint: "Long necks, and the sexes look alike" },
  swan: { one: "Swan", many: "Swans", hint: "Huge, with no black on the wingtips" },
};
