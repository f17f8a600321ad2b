import { binName, type Employee, type StorageLocation } from "@handtrail/domain";
import { employeeCalls, locationCalls } from "../api/directory";
import { type Editor, useEditor } from "./editor";

export function useEmployeeEditor(): Editor<Employee> {
  return useEditor(
    employeeCalls,
    ({ name }) => name,
    "They leave the directory. Their parcels keep their history.",
  );
}

export function useLocationEditor(): Editor<StorageLocation> {
  return useEditor(
    locationCalls,
    binName,
    "Nothing more can be put there. Parcels that are there keep showing it.",
  );
}
