import type { SpeciesId } from "../roster";
import { americanBlackDuck } from "./american-black-duck";
import { americanWigeon } from "./american-wigeon";
import { barrowsGoldeneye } from "./barrows-goldeneye";
import { blackBelliedWhistlingDuck } from "./black-bellied-whistling-duck";
import { blackScoter } from "./black-scoter";
import { blueWingedTeal } from "./blue-winged-teal";
import { brant } from "./brant";
import { bufflehead } from "./bufflehead";
import { cacklingGoose } from "./cackling-goose";
import { canadaGoose } from "./canada-goose";
import { canvasback } from "./canvasback";
import { cinnamonTeal } from "./cinnamon-teal";
import { commonEider } from "./common-eider";
import { commonGoldeneye } from "./common-goldeneye";
import { commonMerganser } from "./common-merganser";
import { fulvousWhistlingDuck } from "./fulvous-whistling-duck";
import { gadwall } from "./gadwall";
import { greaterScaup } from "./greater-scaup";
import { greaterWhiteFrontedGoose } from "./greater-white-fronted-goose";
import { greenWingedTeal } from "./green-winged-teal";
import { harlequinDuck } from "./harlequin-duck";
import { hoodedMerganser } from "./hooded-merganser";
import { kingEider } from "./king-eider";
import { lesserScaup } from "./lesser-scaup";
import { longTailedDuck } from "./long-tailed-duck";
import { mallard } from "./mallard";
import { mottledDuck } from "./mottled-duck";
import { northernPintail } from "./northern-pintail";
import { northernShoveler } from "./northern-shoveler";
import { redBreastedMerganser } from "./red-breasted-merganser";
import { redhead } from "./redhead";
import { ringNeckedDuck } from "./ring-necked-duck";
import { rosssGoose } from "./rosss-goose";
import { ruddyDuck } from "./ruddy-duck";
import { snowGoose } from "./snow-goose";
import { surfScoter } from "./surf-scoter";
import { trumpeterSwan } from "./trumpeter-swan";
import { tundraSwan } from "./tundra-swan";
import { whiteWingedScoter } from "./white-winged-scoter";
import { woodDuck } from "./wood-duck";
import type { Species } from "./types";

export const SPECIES: Record<SpeciesId, Species> = {
  mallard,
  "american-black-duck": americanBlackDuck,
  "mottled-duck": mottledDuck,
  gadwall,
  "american-wigeon": americanWigeon,
  "northern-pintail": northernPintail,
  "green-winged-teal": greenWingedTeal,
  "blue-winged-teal": blueWingedTeal,
  "cinnamon-teal": cinnamonTeal,
  "northern-shoveler": northernShoveler,
  "wood-duck": woodDuck,
  "black-bellied-whistling-duck": blackBelliedWhistlingDuck,
  "fulvous-whistling-duck": fulvousWhistlingDuck,
  canvasback,
  redhead,
  "ring-necked-duck": ringNeckedDuck,
  "greater-scaup": greaterScaup,
  "lesser-scaup": lesserScaup,
  "ruddy-duck": ruddyDuck,
  bufflehead,
  "common-goldeneye": commonGoldeneye,
  "barrows-goldeneye": barrowsGoldeneye,
  "hooded-merganser": hoodedMerganser,
  "common-merganser": commonMerganser,
  "red-breasted-merganser": redBreastedMerganser,
  "long-tailed-duck": longTailedDuck,
  "harlequin-duck": harlequinDuck,
  "surf-scoter": surfScoter,
  "white-winged-scoter": whiteWingedScoter,
  "black-scoter": blackScoter,
  "common-eider": commonEider,
  "king-eider": kingEider,
  "canada-goose": canadaGoose,
  "cackling-goose": cacklingGoose,
  brant,
  "snow-goose": snowGoose,
  "rosss-goose": rosssGoose,
  "greater-white-fronted-goose": greaterWhiteFrontedGoose,
  "tundra-swan": tundraSwan,
  "trumpeter-swan": trumpeterSwan,
};
