import city from '@/assets/covers/city.svg';
import coast from '@/assets/covers/coast.svg';
import dunes from '@/assets/covers/dunes.svg';
import fields from '@/assets/covers/fields.svg';
import forest from '@/assets/covers/forest.svg';
import harbour from '@/assets/covers/harbour.svg';
import pool from '@/assets/covers/pool.svg';
import ridge from '@/assets/covers/ridge.svg';
import road from '@/assets/covers/road.svg';
import stage from '@/assets/covers/stage.svg';
import street from '@/assets/covers/street.svg';
import studio from '@/assets/covers/studio.svg';
import viaduct from '@/assets/covers/viaduct.svg';
import winter from '@/assets/covers/winter.svg';

export const WELCOME_ILLUSTRATION = coast;

export const GENRE_ILLUSTRATIONS = {
  fiction: [street, forest, viaduct],
  documentary: [ridge, harbour, fields],
  advertising: [dunes, pool],
  music_video: [city, stage],
  short_film: [coast, viaduct, fields],
  feature_film: [road, winter, forest],
  other: [studio, stage],
} as const;
