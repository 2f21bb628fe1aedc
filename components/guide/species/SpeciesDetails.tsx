import { VIEW_LABELS } from "@duck/core/guide/views";
import { Fragment, type ReactElement } from "react";
import RangeCard from "@/components/maps/RangeCard";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { CORE_CALLS } from "@/content/calls";
import { ROSTER, type SpeciesId, type View } from "@/content/roster";
import { SPECIES } from "@/content/species";
import { callOf, paintingsOf, photosOf } from "@/lib/media/bundled";
import CreditLine from "../CreditLine";
import Fact from "./Fact";
import Figure from "./Figure";
import FlywaysCard from "./FlywaysCard";
import LookalikesCard from "./LookalikesCard";
import SizeCard from "./SizeCard";
import WingCard from "./WingCard";

const PHOTO_LABELS = { ...VIEW_LABELS, flight: "In flight", other: "Another view" };
const PAINTING_LABELS = { wing: "Wing painting", flight: "Flight painting" };

/** Everything under the field marks. */
export default function SpeciesDetails({ id, view }: { id: SpeciesId; view: View }): ReactElement {
  const { name, views } = ROSTER[id];
  const { habitat, flight, voice, autumn, nicknames } = SPECIES[id];
  const call = callOf(id);
  const photos = photosOf(id);
  const inToggle = (shown: string): boolean => views.some((one) => one === shown);
  const extras = [
    ...photos.filter((one) => !inToggle(one.view)).map((picture) => ({ picture, label: PHOTO_LABELS[picture.view] })),
    ...paintingsOf(id).map((picture) => ({ picture, label: PAINTING_LABELS[picture.subject] })),
  ];
  return (
    <>
      <LookalikesCard id={id} view={view} />
      <WingCard id={id} view={view} />
      <SizeCard id={id} />
      <FlywaysCard id={id} />
      <RangeCard id={id} />
      <Card title="In the field">
        <Fact title="In the fall" text={autumn} />
        <Fact title="Habitat" text={habitat} />
        <Fact title="In flight" text={flight} />
        <Fact title="Voice" text={voice} />
        {!call && CORE_CALLS.includes(id) && (
          <Text kind="small" tone="muted">
            This build has no recording of its call.
          </Text>
        )}
        {nicknames.length > 0 && <Fact title="Also called" text={nicknames.join(", ")} />}
      </Card>
      {extras.length > 0 && (
        <Card title="More pictures">
          {extras.map(({ picture, label }, index) => (
            <Fragment key={index}>
              <Figure picture={picture} title={`${name}, ${label.toLowerCase()}`} label={label} />
              {"caption" in picture && <Text kind="small">{picture.caption}</Text>}
              <CreditLine credit={picture.credit} />
            </Fragment>
          ))}
        </Card>
      )}
      <Card title="Credits">
        {photos
          .filter((photo) => inToggle(photo.view))
          .map((photo) => (
            <Fragment key={photo.view}>
              <Text kind="label">{PHOTO_LABELS[photo.view]} photo</Text>
              <CreditLine credit={photo.credit} />
            </Fragment>
          ))}
        {call && (
          <>
            <Text kind="label">Call: {call.what}</Text>
            <CreditLine credit={call.credit} />
          </>
        )}
        <Text kind="small" tone="muted">
          The text and drawings are this guide’s own.
        </Text>
      </Card>
    </>
  );
}
