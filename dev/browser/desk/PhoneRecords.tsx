import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { distanceLabel, durationLabel } from '../../../mobile/src/utils/labels';
import type { Handset } from '../handset/controls';

function Records({ title, items }: { title: string; items: ReactNode[] }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {items.length ? (
        <ul>{items.map((item, index) => <li key={index}>{item}</li>).reverse()}</ul>
      ) : (
        <p>Nothing yet</p>
      )}
    </fieldset>
  );
}

/** What the app has handed to the rest of the phone. */
export function PhoneRecords({ handset }: { handset: Handset }) {
  const { workouts, shared, banners } = useStore(handset.hardware);
  return (
    <>
      <Records
        title="Workouts in Health"
        items={workouts.map(
          ({ startMs, endMs, distanceM, routePoints }) =>
            `Walk, ${durationLabel((endMs - startMs) / 1000)}, ${distanceLabel(distanceM, 'km')}, ${routePoints} route points`,
        )}
      />
      <Records
        title="Shared and copied"
        items={shared.map(({ text }) =>
          text.startsWith('http') ? (
            <a href={text} target="_blank" rel="noreferrer">
              {text}
            </a>
          ) : (
            text
          ),
        )}
      />
      <Records
        title="Notifications shown"
        items={banners.map(banner => (
          <button onClick={() => handset.tapBanner(banner)}>
            <b>{banner.title}</b> {banner.body}
          </button>
        ))}
      />
    </>
  );
}
