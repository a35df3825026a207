import { MediaAccess } from './access/media';
import { readersOfPerson, readersOutsideClub } from './access/readers';
import { AccessVersions } from './features/account/access-versions';
import { Accounts } from './features/account/accounts';
import { Auth } from './features/account/auth';
import { DataExport } from './features/account/data-export';
import { ExportLinks } from './features/account/export-links';
import { OneTimeCodes } from './features/account/one-time-codes';
import { Sessions } from './features/account/sessions';
import { Messages } from './features/chat/messages';
import { Threads } from './features/chat/threads';
import { ClubDrives } from './features/clubs/club-drives';
import { Clubs } from './features/clubs/clubs';
import { ConvoyPlaces } from './features/clubs/convoy-places';
import { lockClubsThenConvoysOf } from './features/clubs/lock-order';
import { clubMemberIds } from './features/clubs/member-lists';
import { ClubMembership } from './features/clubs/membership';
import { createConvoyServices } from './features/convoys/convoy-services';
import { notifyOfConvoys } from './features/convoys/notices';
import { Drives } from './features/drives/drives';
import { Leaderboards } from './features/drives/leaderboards';
import { EventLists } from './features/events/event-lists';
import { EventNotices } from './features/events/event-notices';
import { Events } from './features/events/events';
import { EventGuests } from './features/events/guests';
import { Feeds } from './features/feed/feeds';
import { PostedDrives } from './features/feed/posted-drives';
import { Posts } from './features/feed/posts';
import { Garage } from './features/garage/garage';
import { MediaFiles } from './features/media/media-files';
import { MediaLibrary } from './features/media/media-library';
import { Uploads } from './features/media/uploads';
import { Moderation } from './features/moderation/moderation';
import { SavedRoutes } from './features/navigation/saved-routes';
import { ExpoPushes } from './features/notifications/expo-pushes';
import { Notifications } from './features/notifications/notifications';
import { PushTokens } from './features/notifications/push-tokens';
import { Pushes } from './features/notifications/pushes';
import { WebPushes } from './features/notifications/web-pushes';
import { People } from './features/people/people';
import { Premium } from './features/premium/premium';
import { WatchLinks } from './features/watch/watch-links';
import { createGeoServices } from './geo/geo-services';
import { PostalTables } from './geo/postal/postal-tables';
import { Devices } from './live/devices';
import { Gateway } from './live/gateway';
import { keepInSync } from './features/convoys/rooms/resync';
import { VoiceRelay } from './features/voice/voice-relay';
import type { Infrastructure } from './infrastructure';

export type Services = ReturnType<typeof createServices>;

/** The one place where features are wired together. A service can use only those above it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Services` is derived from it
export function createServices(infrastructure: Infrastructure) {
  const postal = new PostalTables(infrastructure.settings.DATA_DIR);
  const sessions = new Sessions(infrastructure);
  const accounts = new Accounts({ ...infrastructure, postal, sessions });
  accounts.deleting.add(({ userId }) => lockClubsThenConvoysOf(infrastructure.database, userId));
  const auth = new Auth({ ...infrastructure, accounts, sessions, codes: new OneTimeCodes(infrastructure) });
  const dataExport = new DataExport({ accounts });
  const devices = new Devices({ ...infrastructure, sessions });
  const base = { ...infrastructure, accounts, dataExport, devices, sessions };

  const mediaFiles = new MediaFiles(infrastructure.settings.DATA_DIR);
  const mediaAccess = new MediaAccess(infrastructure);
  const media = new MediaLibrary({ ...base, files: mediaFiles });
  const uploads = new Uploads({ ...base, files: mediaFiles });
  const pushTokens = new PushTokens(base);
  const webPushes = new WebPushes({ ...base, pushTokens });
  const pushes = new Pushes({ ...base, webPushes, expoPushes: new ExpoPushes({ ...base, pushTokens }) });
  const notifications = new Notifications({ ...base, pushes });

  const convoys = createConvoyServices(base);
  notifyOfConvoys(convoys, notifications);
  const { rosters, plans, hooks: convoyHooks } = convoys;
  const gateway = new Gateway({ ...base, channels: new Map([['convoy', convoys.live]]) });
  const voice = new VoiceRelay({ ...base, rosters });
  if (infrastructure.settings.DATABASE_URL)
    keepInSync({
      ...base,
      rosters,
      holders: [gateway, convoys.live, voice],
      welcomeAgain: () => gateway.welcomeAgain(),
    });
  const leaderboards = new Leaderboards(base);
  const drives = new Drives({ ...base, leaderboards, plans, rosters });

  const accessVersions = new AccessVersions(base);
  const social = { ...base, accessVersions, convoyHooks, media, mediaAccess, notifications, rosters };
  const people = new People(social);
  const garage = new Garage(social);
  const clubs = new Clubs(social);
  const clubMembership = new ClubMembership({ ...social, clubs });
  const convoyPlaces = new ConvoyPlaces({ ...base, clubs, clubMembership, convoys });
  convoyHooks.left.add(({ userId, wasRemoved }) => wasRemoved && accessVersions.raise([userId]));
  clubMembership.changed.add(({ userId, isMember }) => isMember || accessVersions.raise([userId]));
  clubs.deleting.add(async ({ clubId }) => accessVersions.raise(await clubMemberIds(base.database, clubId)));
  clubs.privacyChanged.add(
    ({ club }) => club.isPrivate && accessVersions.raiseFor(readersOutsideClub(club.id)),
  );
  accounts.deleting.add(({ userId }) => accessVersions.raiseFor(readersOfPerson(userId)));
  const feeds = new Feeds(social);
  const postedDrives = new PostedDrives({ ...base, drives });
  const posts = new Posts({ ...social, clubs, feeds, postedDrives });
  const eventLists = new EventLists(base);
  const eventNotices = new EventNotices(social);
  const eventGuests = new EventGuests({ ...social, clubs, clubMembership, eventNotices });
  const threads = new Threads({ ...social, clubs, clubMembership });
  const messages = new Messages({ ...social, threads });
  const reportable = { clubs, convoys, eventLists, feeds, garage, messages, people, posts };

  return {
    ...{ accounts, auth, dataExport, devices, postal, sessions },
    ...{ media, mediaAccess, mediaFiles, uploads, notifications, pushTokens, webPushes },
    ...{ gateway, drives, leaderboards, clubMembership, convoyPlaces, postedDrives, threads },
    ...reportable,
    ...createGeoServices({ ...infrastructure, postal }),
    clubDrives: new ClubDrives({ ...social, clubs, convoys }),
    events: new Events({ ...social, clubs, convoyPlaces, eventGuests, eventLists, eventNotices }),
    moderation: new Moderation({ ...social, ...reportable, eventNotices }),
    voice,
    exportLinks: new ExportLinks(base),
    premium: new Premium(base),
    throttle: infrastructure.throttle,
    savedRoutes: new SavedRoutes(base),
    watchLinks: new WatchLinks({ ...base, convoys }),
  };
}
