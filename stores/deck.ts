import { createDeck } from "@/lib/deck/createDeck";
import { createDeckSource } from "@/lib/deck/source";
import { apiUrl } from "@/lib/platform/apiUrl";
import { deckFiles } from "@/lib/platform/deckFiles";
import { disk } from "@/lib/platform/disk";
import { sha256 } from "@/lib/platform/sha256";

export const deck = createDeck({ disk, files: deckFiles, source: createDeckSource(apiUrl), sha256 });
export const useDeck = deck.useStore;
