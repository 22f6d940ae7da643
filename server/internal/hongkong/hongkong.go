// Package hongkong holds the tower's time zone.
package hongkong

import "time"

// Location is Hong Kong time, which has no daylight saving and so needs no time zone database.
var Location = time.FixedZone("HKT", int((8 * time.Hour).Seconds()))
