import type { Credit } from "./types";

export type CreditedWork = { title: string; note?: string; credit: Credit };

/** Other people's work that is in every build, whichever photos and calls it has. */
export const ACKNOWLEDGMENTS: CreditedWork[] = [
  {
    title: "Ranges and seasons",
    note: "Derived, with changes, from the BirdNET Geomodel. Powered by BirdNET. Not to be used for poaching or military purposes.",
    credit: {
      author: "Cornell Lab K. Lisa Yang Center, Chemnitz University of Technology, Museum für Naturkunde Berlin",
      licence: "CC BY-SA 4.0",
      licenceUrl: "https://creativecommons.org/licenses/by-sa/4.0/",
      source: "https://github.com/birdnet-team/geomodel",
    },
  },
  {
    title: "Flyways and harvest figures",
    credit: {
      author: "U.S. Fish and Wildlife Service; Environment and Climate Change Canada",
      licence: "Government data",
      source: "https://www.fws.gov/partner/migratory-bird-program-administrative-flyways",
    },
  },
  {
    title: "Base map",
    credit: { author: "Natural Earth", licence: "Public domain", source: "https://www.naturalearthdata.com" },
  },
  {
    title: "Inter typeface",
    credit: {
      author: "The Inter Project Authors",
      licence: "SIL Open Font License 1.1",
      licenceUrl: "https://openfontlicense.org",
      source: "https://github.com/rsms/inter",
    },
  },
  {
    title: "Ionicons",
    credit: {
      author: "Ionic",
      licence: "MIT",
      licenceUrl: "https://opensource.org/license/mit",
      source: "https://github.com/ionic-team/ionicons",
    },
  },
];
