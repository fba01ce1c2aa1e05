import { DrawnGrid } from "../../components/DrawnGrid";

export function PasswordDrawing() {
  return (
    <>
      <DrawnGrid rows={["#W #A K E"]} cellWidth={27} centerY={-17} />
      <DrawnGrid rows={[". . . . . . . ."]} cellWidth={14} centerY={12} />
      <DrawnGrid rows={[". . . . . _ ."]} cellWidth={14} centerY={26} />
    </>
  );
}
