import { useRef, useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import {
  getRecognitionRegion,
  isPhotoSideways,
  mapFrameToPhoto,
} from "../../domain/recognition/framing";
import { proposeValue } from "../../domain/recognition/proposeValue";
import { selectReadings } from "../../redux/recordSelectors";

const IDLE_RESULT = { status: "idle" };

/**
 * `status` is "idle", "recognizing", "sideways", "notFound", "failed", or
 * "proposed" with the decimal string `value`.
 */
export function useRecognition({ meter, register, takenAt }) {
  const { crashReporter, digitRecognizer } = useServices();
  const readings = useSelector((state) => selectReadings(state, meter.id));
  const [result, setResult] = useState(IDLE_RESULT);
  // A second press can arrive before the shutter renders as disabled.
  const isRunningRef = useRef(false);

  async function recognizePhoto(photo, { frameSize, previewSize }) {
    if (isPhotoSideways(photo, previewSize)) return { status: "sideways" };

    const frame = mapFrameToPhoto(frameSize, previewSize, photo);
    const words = await digitRecognizer.recognizeWords(
      photo,
      getRecognitionRegion(frame, photo),
    );
    const value = proposeValue({
      words,
      frame,
      meter,
      readings,
      register,
      takenAt,
    });
    return value === null
      ? { status: "notFound" }
      : { status: "proposed", value };
  }

  async function startRecognition(viewfinder) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setResult({ status: "recognizing" });

    let photo;
    try {
      photo = await viewfinder.takePhoto();
      setResult(await recognizePhoto(photo, viewfinder));
    } catch (error) {
      crashReporter.captureException(error);
      setResult({ status: "failed" });
    } finally {
      photo?.release();
      isRunningRef.current = false;
    }
  }

  return {
    ...result,
    startRecognition,
    resetRecognition: () => setResult(IDLE_RESULT),
  };
}
