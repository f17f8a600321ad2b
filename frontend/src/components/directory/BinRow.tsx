import { binName, SIZE_NAMES, type StorageLocation } from "@handtrail/domain";
import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { Row } from "../Row";

export function BinRow({
  bin,
  ...row
}: { bin: StorageLocation } & Partial<ComponentProps<typeof Row>>): ReactNode {
  return (
    <Row
      icon={bin.chilled ? "snow-outline" : "location-outline"}
      tone={bin.chilled ? "info" : "brand"}
      title={<Text style={font.figure}>{binName(bin)}</Text>}
      facts={[SIZE_NAMES[bin.size], bin.chilled && "Chilled"]}
      {...row}
    />
  );
}
