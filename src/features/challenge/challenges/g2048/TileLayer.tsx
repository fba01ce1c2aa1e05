import type { Atom } from "jotai";

import { useStateSelector } from "../../hooks/useStateSelector";
import type { BoardGeometry } from "../../logic/boardGeometry";
import type { G2048State } from "./g2048Rules";
import { SlidingTile } from "./SlidingTile";

interface TileLayerProps {
  stateAtom: Atom<G2048State>;
  geometry: BoardGeometry;
}

export function TileLayer({ stateAtom, geometry }: TileLayerProps) {
  const tiles = useStateSelector(stateAtom, (state) => state.tiles);
  const consumedTiles = useStateSelector(
    stateAtom,
    (state) => state.consumedTiles,
  );

  // In `id` order a sum is drawn above its pair, and no view is ever reordered.
  return [...consumedTiles, ...tiles]
    .sort((first, second) => first.id - second.id)
    .map((tile) => (
      <SlidingTile
        key={tile.id}
        value={tile.value}
        cellIndex={tile.cellIndex}
        source={tile.source}
        isConsumed={consumedTiles.includes(tile)}
        geometry={geometry}
      />
    ));
}
