import { startTransition, useEffect, useRef, useState } from "react";
import { useServices, type PickedFile } from "@/context/runtime";
import { useSaveImportActions, type ImportDestinations } from "@/context/saveImport";
import { useMapData } from "@/context/world";
import { readSaveFile, type LoadedSave, type ReadFailure } from "@/domain/save-file/readSaveFile";

export type ImportFailure = ReadFailure | { status: "unreadable" };

type SaveReaderState =
  | { step: "instructions" }
  | { step: "reading"; fileName: string; percent: number }
  | { step: "failed"; fileName: string | null; failure: ImportFailure }
  | { step: "summary"; loadedSave: LoadedSave; destinations: ImportDestinations };

interface SaveReader {
  state: SaveReaderState;
  /** The system picker can take a while to copy a file from a cloud drive. */
  isPicking: boolean;
  chooseFile: () => Promise<void>;
  cancelReading: () => void;
}

const INITIAL_STATE: SaveReaderState = { step: "instructions" };

export function useSaveReader(): SaveReader {
  const { files, hashing } = useServices();
  const { readDestinations } = useSaveImportActions();
  const mapPoints = useMapData().points;
  const [state, setState] = useState<SaveReaderState>(INITIAL_STATE);
  const [isPicking, setIsPicking] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function readFile(file: PickedFile, signal: AbortSignal): Promise<SaveReaderState> {
    const showProgress = (fraction: number): void => {
      if (signal.aborted) return;
      const percent = Math.floor(fraction * 100);
      // Keeping the state's identity skips the render for the many time slices within one percent.
      setState((current) =>
        current.step === "reading" && current.percent === percent
          ? current
          : { step: "reading", fileName: file.name, percent },
      );
    };
    showProgress(0);
    const result = await readSaveFile(file, { ...hashing, mapPoints, signal, onProgress: showProgress });
    if (result.status === "cancelled") return INITIAL_STATE;
    if (result.status !== "parsed") return { step: "failed", fileName: file.name, failure: result };
    return { step: "summary", loadedSave: result, destinations: await readDestinations(result.save) };
  }

  async function chooseFile(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const showState = (nextState: SaveReaderState): void => {
      if (!controller.signal.aborted) startTransition(() => setState(nextState));
    };
    let file: PickedFile | null = null;
    setIsPicking(true);
    try {
      file = await files.pickFile().finally(() => setIsPicking(false));
      if (file) showState(await readFile(file, controller.signal));
    } catch {
      showState({ step: "failed", fileName: file?.name ?? null, failure: { status: "unreadable" } });
    } finally {
      file?.release();
    }
  }

  function cancelReading(): void {
    controllerRef.current?.abort();
    setState(INITIAL_STATE);
  }

  return { state, isPicking, chooseFile, cancelReading };
}
