import { useEffect, useEffectEvent, useImperativeHandle } from "react";

import MeterDrawing from "./MeterDrawing";

const COUNTER = { digits: "0482136", decimalCount: 1, unit: "kWh" };
const PORTRAIT_PHOTO_SIZE = { width: 3024, height: 4032 };

export function createFakeCamera() {
  let permission = "undetermined";
  let permissionResponse = "granted";
  let isAvailable = true;
  let photoSize = PORTRAIT_PHOTO_SIZE;
  let previewProps = null;
  let unreleasedPhotoCount = 0;

  async function takePhoto() {
    unreleasedPhotoCount += 1;
    return {
      ...photoSize,
      release() {
        unreleasedPhotoCount -= 1;
      },
    };
  }

  function registerPreview(props) {
    previewProps = props;
    return () => {
      previewProps = null;
    };
  }

  function Preview({ ref, ...props }) {
    const handleMount = useEffectEvent(() =>
      isAvailable ? props.onReady?.() : props.onError(),
    );

    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => registerPreview(props));
    useEffect(() => {
      handleMount();
    }, []);

    return (
      <MeterDrawing {...COUNTER} hasLabel={Boolean(props.onCodeScanned)} />
    );
  }

  return {
    Preview,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = await permissionResponse;
      return permission;
    },

    /** `status` is "undetermined", "granted" or "denied". */
    setPermission(status) {
      permission = status;
    },
    /** Sets the answer to the system prompt. A pending promise keeps the prompt open. */
    setPermissionResponse(response) {
      permissionResponse = response;
    },
    setAvailable(value) {
      isAvailable = value;
    },
    setPhotoSize(size) {
      photoSize = size;
    },
    scanCode(text) {
      if (!previewProps)
        throw new Error("scanCode requires a mounted Preview.");
      previewProps.onCodeScanned?.(text);
    },
    /** Returns the props of the mounted preview, or null while the camera is off. */
    getPreviewProps: () => previewProps,
    getUnreleasedPhotoCount: () => unreleasedPhotoCount,
  };
}
