import type { CameraView } from "expo-camera";
import { type ReactNode, useRef, useState } from "react";
import { useTask } from "../../hooks/useTask";
import { choosePhotoFile, shrinkPhoto } from "../../lib/photos";
import { Button, ButtonRow } from "../Button";
import { Viewfinder } from "../scan/Viewfinder";

/** Gives the address of each photo taken or chosen, already shrunk. */
export function PhotoCamera({ onPhoto }: { onPhoto(uri: string): void }): ReactNode {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const add = useTask(async (source: () => Promise<string | undefined>) => {
    const uri = await source();
    if (uri) onPhoto(await shrinkPhoto(uri));
  });
  const shoot = async (): Promise<string | undefined> =>
    (await camera.current?.takePictureAsync())?.uri;
  return (
    <>
      <Viewfinder
        ref={camera}
        height={200}
        instead="Choose a photo instead."
        onCameraReady={() => setReady(true)}
      />
      <ButtonRow>
        {ready && (
          <Button
            grow
            look="outline"
            icon="camera-outline"
            label="Take photo"
            busy={add.busy}
            onPress={() => add.run(shoot)}
          />
        )}
        <Button
          grow
          look={ready ? "plain" : "outline"}
          icon="image-outline"
          label="Choose photo"
          onPress={() => add.run(choosePhotoFile)}
        />
      </ButtonRow>
    </>
  );
}
