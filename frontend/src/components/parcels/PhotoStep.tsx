import { DAMAGE_NAMES, LIMITS, type Parcel, type QueueableType } from "@handtrail/domain";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { corner, palette } from "../../../constants/tokens";
import { useEntry } from "../../hooks/useEntry";
import { goBack } from "../../lib/navigation";
import type { Intent } from "../../services/intents";
import { useParcelStory } from "../../store/parcel";
import { usePrompts } from "../../store/prompts";
import { useShift } from "../../store/shift";
import { Button, IconButton } from "../Button";
import { Section } from "../Card";
import { optionsOf } from "../Chips";
import { ChoiceField, Field } from "../Field";
import { Screen } from "../Screen";
import { ToggleField } from "../Toggle";
import type { ChosenProps } from "./ChosenParcels";
import { SavedPhotos } from "./ParcelHistory";
import { PictureGrid, THUMBNAIL } from "./ParcelPicture";
import { PhotoCamera } from "./PhotoCamera";

interface Findings {
  photos: string[];
  damaged: boolean;
  damageType: string;
  note: string;
}

function intentsFor(
  parcel: Parcel,
  { photos, damaged, damageType, note }: Findings,
): Intent<QueueableType>[] {
  const recordId = parcel.id;
  const intents = photos.map((imageUri): Intent<QueueableType> => ({
    type: "package.photo",
    recordId,
    imageUri,
  }));
  const found = damaged ? damageType : null;
  if (found !== parcel.damageType)
    intents.push({
      type: "package.damaged",
      recordId,
      values: { damaged, damageType: found, note },
    });
  else if (note.trim()) intents.push({ type: "package.other", recordId, values: { note } });
  return intents;
}

export function PhotoStep({ parcels: [parcel] }: ChosenProps): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  const { events } = useParcelStory(parcel.id);
  // As it was when the form opened, so that a colleague's damage mark is not undone by a photo.
  const [opened] = useState(parcel);
  const present = {
    photos: [],
    damaged: opened.damaged,
    damageType: opened.damageType ?? "crushed",
    note: "",
  };
  const { form, submit, busy, fault } = useEntry<Findings>(present, async (findings) => {
    const saved = await shift.record(...intentsFor(opened, findings));
    if (saved.length > 0) toast("Saved");
    goBack();
  });
  const [photos, damaged] = useWatch({ control: form.control, name: ["photos", "damaged"] });
  const setPhotos = (uris: string[]): void => form.setValue("photos", uris, { shouldDirty: true });
  const count = parcel.photoCount + (busy ? 0 : photos.length);

  return (
    <Screen
      title="Photo & damage"
      gloved={parcel.module === "crossdock"}
      fault={fault}
      footer={<Button label="Save" icon="checkmark-outline" busy={busy} onPress={submit} />}
    >
      {count < LIMITS.photosPerPackage && (
        <PhotoCamera onPhoto={(uri) => setPhotos([...form.getValues("photos"), uri])} />
      )}
      <Section title={`Photos · ${count} of ${LIMITS.photosPerPackage}`}>
        <PictureGrid>
          <SavedPhotos events={events} />
          {photos.map((uri, index) => (
            <View key={uri} style={styles.fresh}>
              <Image
                source={uri}
                alt={`New photo ${index + 1}`}
                accessibilityLabel={`New photo ${index + 1}`}
                style={StyleSheet.absoluteFill}
              />
              <View style={styles.remove}>
                <IconButton
                  icon="trash-outline"
                  label={`Remove new photo ${index + 1}`}
                  color={palette.card}
                  onPress={() => setPhotos(photos.filter((other) => other !== uri))}
                />
              </View>
            </View>
          ))}
        </PictureGrid>
      </Section>
      <ToggleField form={form} name="damaged" label="Damaged" hint="Needs at least one photo" />
      {damaged && (
        <ChoiceField
          form={form}
          name="damageType"
          label="Damage type"
          options={optionsOf(DAMAGE_NAMES)}
        />
      )}
      <Field form={form} name="note" label="Note" placeholder="Optional" multiline />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fresh: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: "flex-end",
    borderRadius: corner.md,
    overflow: "hidden",
  },
  remove: { borderBottomLeftRadius: corner.md, backgroundColor: palette.scrim },
});
