import { imageIdIn } from "@handtrail/domain";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { type ReactNode, useMemo, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { corner, palette, space } from "../../../constants/tokens";
import { useShift, useWorkView } from "../../store/shift";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { IconSquare } from "../Icon";

export const THUMBNAIL = 96;

/** A photo or a signature, from this phone until it is uploaded. A tap shows it large. */
export function ParcelPicture({
  url,
  label,
  wide,
}: {
  url: string;
  label: string;
  wide?: boolean;
}): ReactNode {
  const { backend, outbox } = useShift();
  const [enlarged, setEnlarged] = useState(false);
  const id = imageIdIn(url);
  const outboxItem = useWorkView().items.find(({ action }) => action.id === id);
  const isLocal = outboxItem !== undefined;
  const isUploadPending = isLocal && !outboxItem.parked;
  const { data: uri } = useQuery({
    queryKey: ["kept image", id],
    queryFn: () => outbox.images.uriOf(id),
    enabled: isLocal,
    staleTime: Infinity,
  });
  const source = useMemo(
    () => (isLocal ? uri : backend.imageSource(url)),
    [isLocal, uri, backend, url],
  );

  // Phones are shared, so nothing is cached on disk.
  const image = { source, alt: label, accessibilityLabel: label, cachePolicy: "memory" } as const;
  return (
    <>
      <Pressable
        role="button"
        aria-label={isUploadPending ? `${label}, waiting to upload` : label}
        onPress={() => setEnlarged(true)}
        style={[styles.thumbnail, wide && styles.wide]}
      >
        <Image {...image} contentFit={wide ? "contain" : "cover"} style={StyleSheet.absoluteFill} />
        {isUploadPending && <IconSquare name="cloud-upload-outline" tone="neutral" size={28} />}
      </Pressable>
      {enlarged && (
        <Dialog
          title={label}
          onClose={() => setEnlarged(false)}
          footer={<Button grow label="Close" onPress={() => setEnlarged(false)} />}
        >
          <Image {...image} contentFit="contain" style={{ aspectRatio: wide ? 2 : 0.8 }} />
        </Dialog>
      )}
    </>
  );
}

export function PictureGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    padding: space.xs,
    alignItems: "flex-end",
    overflow: "hidden",
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.muted,
  },
  wide: { width: THUMBNAIL * 2, backgroundColor: palette.card },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
