import { DrawnStroke } from "../../components/DrawnStroke";

export function SnakeDrawing() {
  return (
    <>
      <DrawnStroke path="M-46 22H-26V-18H-2V14H22V-14H28" width={14} />
      <DrawnStroke path="M29 -17h.01M29 -11h.01" width={4} tone="light" />
      <DrawnStroke path="M49 -14h.01" width={13} tone="light" />
      <DrawnStroke path="M49 -21l3 -4" width={2.5} />
    </>
  );
}
