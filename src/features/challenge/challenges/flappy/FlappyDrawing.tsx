import { DrawnStroke } from "../../components/DrawnStroke";

export function FlappyDrawing() {
  return (
    <>
      <DrawnStroke path="M42 -60V-30M42 26V60" width={22} />
      <DrawnStroke
        path="M-26 -18l6 -4M-2 -22l6 4M-22 15l-3 5M0 15l3 5"
        width={6}
      />
      <DrawnStroke path="M-11 0h.01" width={40} />
      <DrawnStroke path="M-11 0h.01" width={30} tone="light" />
      <DrawnStroke path="M-11 -9V0l6 4" width={3.5} />
      <DrawnStroke path="M-33 -1L-50 -11M-33 1L-47 2" width={8} tone="light" />
    </>
  );
}
