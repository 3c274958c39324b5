import type { FieldProps } from '@/components/Field';
import { SelectField } from '@/components/SelectField';
import { deviceTimeZone, formatTime } from '@/format/time';
import { useServerNow } from '@/hooks/useServerNow';
import { MINUTE } from '@fcl/core/time';

/** Listed first, and findable by country. */
const CRICKET_ZONES: Record<string, string | undefined> = {
  'Asia/Kolkata': 'India',
  'Europe/London': 'England, UK',
  'Asia/Karachi': 'Pakistan',
  'Asia/Dhaka': 'Bangladesh',
  'Asia/Colombo': 'Sri Lanka',
  'Asia/Kathmandu': 'Nepal',
  'Asia/Kabul': 'Afghanistan',
  'Asia/Dubai': 'UAE, Oman',
  'Asia/Singapore': 'Singapore, Malaysia',
  'Australia/Sydney': 'Australia, south-east',
  'Australia/Brisbane': 'Australia, Queensland',
  'Australia/Adelaide': 'Australia, south',
  'Australia/Perth': 'Australia, west',
  'Pacific/Auckland': 'New Zealand',
  'Africa/Johannesburg': 'South Africa, Zimbabwe',
  'Africa/Nairobi': 'Kenya, Uganda',
  'Europe/Dublin': 'Ireland',
  'Europe/Amsterdam': 'Netherlands, central Europe',
  'America/Barbados': 'West Indies, east',
  'America/Jamaica': 'Jamaica',
  'America/New_York': 'USA and Canada, Eastern',
  'America/Chicago': 'USA and Canada, Central',
  'America/Denver': 'USA and Canada, Mountain',
  'America/Los_Angeles': 'USA and Canada, Pacific',
  UTC: 'Universal time',
};

export function TimeZoneField(props: FieldProps & { value: string; onChange: (timeZone: string) => void }) {
  const now = useServerNow(MINUTE);
  const device = deviceTimeZone();
  const zones = new Set([
    props.value,
    device,
    ...Object.keys(CRICKET_ZONES),
    ...Intl.supportedValuesOf('timeZone'),
  ]);
  const choices = [...zones].map((zone) => ({
    value: zone,
    label: zone.replace(/_/g, ' '),
    detail: zone === device ? 'This device' : CRICKET_ZONES[zone],
  }));
  const hint = `It is ${formatTime(now, props.value)} there. Periods and midnight waivers keep to this clock.`;
  return <SelectField {...props} choices={choices} hint={hint} />;
}
