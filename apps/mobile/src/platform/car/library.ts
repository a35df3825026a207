import type * as AutoPlay from '@iternio/react-native-auto-play';

/** The part of the library that is used, so that tests can stand in for it. */
export type CarLibrary = Pick<typeof AutoPlay, 'ManeuverType' | 'TurnType' | 'TrafficSide'> & {
  HybridAutoPlay: Pick<
    typeof AutoPlay.HybridAutoPlay,
    'addListener' | 'addListenerVoiceInput' | 'popToRootTemplate'
  >;
  MapTemplate: new (
    config: AutoPlay.MapTemplateConfig,
  ) => Pick<
    AutoPlay.MapTemplate,
    | 'setRootTemplate'
    | 'setHeaderActions'
    | 'startNavigation'
    | 'stopNavigation'
    | 'updateManeuvers'
    | 'updateTravelEstimates'
    | 'showAlert'
  >;
  SearchTemplate: new (
    config: AutoPlay.SearchTemplateConfig,
  ) => Pick<AutoPlay.SearchTemplate, 'push' | 'updateSearchResults'>;
  ListTemplate: new (config: AutoPlay.ListTemplateConfig) => Pick<AutoPlay.ListTemplate, 'push'>;
};
