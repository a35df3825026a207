/** Valhalla stops at a zone that it knows only by another name. Each line is that name, and the cities that keep its time. */
const MERGED = `
  Africa/Abidjan Bamako Banjul Conakry Dakar Freetown Lome Nouakchott Ouagadougou St_Helena
  Africa/Johannesburg Maseru Mbabane
  Africa/Lagos Bangui Brazzaville Douala Kinshasa Libreville Luanda Malabo Niamey Porto-Novo
  Africa/Maputo Blantyre Bujumbura Gaborone Harare Kigali Lubumbashi Lusaka
  Africa/Nairobi Addis_Ababa Antananarivo Asmara Asmera Comoro Dar_es_Salaam Djibouti Kampala Mayotte Mogadishu
  America/Argentina/Buenos_Aires Buenos_Aires Catamarca Cordoba Jujuy Mendoza
  America/New_York Indianapolis Louisville
  America/Panama Cayman Coral_Harbour
  America/Puerto_Rico Anguilla Antigua Aruba Dominica Grenada Guadeloupe Kralendijk Lower_Princes Marigot Montserrat
  America/Puerto_Rico St_Barthelemy St_Kitts St_Lucia St_Thomas St_Vincent Tortola
  Asia/Bangkok Phnom_Penh Vientiane
  Asia/Dubai Muscat
  Asia/Ho_Chi_Minh Saigon
  Asia/Kathmandu Katmandu
  Asia/Kolkata Calcutta
  Asia/Qatar Bahrain
  Asia/Riyadh Aden Kuwait
  Asia/Yangon Rangoon
  Atlantic/Faroe Faeroe
  Europe/Belgrade Ljubljana Podgorica Sarajevo Skopje Zagreb
  Europe/Berlin Longyearbyen
  Europe/Helsinki Mariehamn
  Europe/London Guernsey Isle_of_Man Jersey
  Europe/Prague Bratislava
  Europe/Rome San_Marino Vatican
  Europe/Zurich Busingen Vaduz
  Pacific/Auckland McMurdo
  Pacific/Guadalcanal Ponape
  Pacific/Guam Saipan
  Pacific/Pago_Pago Midway
  Pacific/Port_Moresby Truk`
  .split('\n')
  .map((line) => line.trim().split(' '));

export function zoneForValhalla(timeZone: string): string {
  const city = timeZone.split('/').at(-1) ?? '';
  return MERGED.find((names) => names.includes(city))?.[0] ?? timeZone;
}
