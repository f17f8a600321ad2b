import { countOf } from "@handtrail/domain";
import type { ReactNode } from "react";
import type { ParcelStory } from "../../store/parcel";
import { Loading } from "../Blank";
import { Card, Section } from "../Card";
import { Notice } from "../Notice";
import { ParcelPicture, PictureGrid } from "./ParcelPicture";
import { Timeline } from "./Timeline";

export function SavedPhotos({ events }: Pick<ParcelStory, "events">): ReactNode {
  return events
    .flatMap(({ photoUrl }) => photoUrl ?? [])
    .map((url, index) => <ParcelPicture key={url} url={url} label={`Photo ${index + 1}`} />);
}

/** A parcel's photos and timeline. */
export function ParcelHistory({
  story: { parcel, events, loading, error, reload },
}: {
  story: ParcelStory;
}): ReactNode {
  return (
    <>
      {events.some(({ photoUrl }) => photoUrl) && (
        <Section title="Photos">
          <PictureGrid>
            <SavedPhotos events={events} />
          </PictureGrid>
        </Section>
      )}
      <Section title={`Timeline · ${countOf(parcel?.eventCount ?? 0, "event")}`}>
        <Card>
          {error && (
            <Notice
              tone="info"
              message="The full history needs a connection."
              action={{ label: "Try again", onPress: reload }}
            />
          )}
          {loading && <Loading />}
          {events.length > 0 && <Timeline events={events} ongoing={!parcel?.finishedAt} />}
        </Card>
      </Section>
    </>
  );
}
