import type { Reference } from '../../../contract/reference';
import { inRoadOrder, toMetres } from '../../../src/domain/road/chainage';
import { error, neighbours, repeats, warning, type Finding } from './finding';

function checkIds(road: Reference): Finding[] {
  return (['interchanges', 'plazas', 'amenities'] as const).flatMap((list) =>
    repeats<{ id: string }>(road[list], ({ id }) => id).map((row) =>
      error(`Two ${list} have the id "${row.id}".`, { row, field: 'id' }),
    ),
  );
}

function checkOrder({ interchanges }: Reference): Finding[] {
  const byOrder = [...interchanges].sort((a, b) => a.order - b.order);
  return neighbours(byOrder).flatMap(([before, row]) => {
    if (before.order === row.order) {
      return error(`${before.name} and ${row.name} both have order ${row.order}.`, { row, field: 'order' });
    }
    if (toMetres(before.chainageKm) < toMetres(row.chainageKm)) return [];
    return error(
      `${row.name} (km ${row.chainageKm}) comes after ${before.name} (km ${before.chainageKm}) in order. Km must rise with order.`,
      { row, field: 'chainageKm' },
    );
  });
}

function checkPlazasReached({ interchanges, plazas }: Reference): Finding[] {
  const inOrder = inRoadOrder(interchanges);
  const [startKm, endKm] = [inOrder[0]!.chainageKm, inOrder.at(-1)!.chainageKm];
  return plazas
    .filter(
      ({ chainageKm }) => toMetres(chainageKm) < toMetres(startKm) || toMetres(chainageKm) > toMetres(endKm),
    )
    .map((row) =>
      warning(
        `${row.name} (km ${row.chainageKm}) is outside the interchanges (km ${startKm} to ${endKm}), so no journey pays there.`,
        { row, field: 'chainageKm' },
      ),
    );
}

export const checkPlaces = (road: Reference): Finding[] => [
  ...checkIds(road),
  ...checkOrder(road),
  ...checkPlazasReached(road),
];
