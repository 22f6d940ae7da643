package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
)

func newRestaurant(index int) apitest.Object {
	return apitest.Fixture("restaurants").With("name", apitest.Text(fmt.Sprintf("Kitchen %d", index), "")).With("sortOrder", index)
}

func publishFourRestaurants(admin *apitest.Client) (last apitest.Object) {
	for index := range 4 {
		last = admin.CreatePublished("restaurants", newRestaurant(index))
	}
	return last
}

func TestAcceptanceCheck08FifthRestaurantIsBlockedWithAMessage(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	publishFourRestaurants(admin)

	response := admin.Publish("restaurants", admin.Create("restaurants", newRestaurant(4)))

	response.RequireError(http.StatusConflict, "restaurant_limit", "")
	assert.Contains(t, response.Object().String("message"), "Kitchen 0, Kitchen 1, Kitchen 2, Kitchen 3")
	assert.Len(t, server.Public.List("/content/restaurants"), 4)
}

func TestAPublishedRestaurantCanBeEditedAtTheLimit(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Update("restaurants", publishFourRestaurants(admin).With("phone", "+852 5550 0102")).RequireOK()
}

func TestConcurrentPublishesOnTwoReplicasLeaveFourRestaurants(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	clients := []*apitest.Client{admin, server.StartReplica().Public.SignIn(apitest.AdminEmail, apitest.Password)}
	var drafts []apitest.Object
	for index := range concurrentClientCount {
		drafts = append(drafts, admin.Create("restaurants", newRestaurant(index)))
	}

	actual := countStatuses(func(index int) *apitest.Response { return clients[index%2].Publish("restaurants", drafts[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 4, http.StatusConflict: 12}, actual)
}

func TestAZoneMustBeInRangeAndClearOfDrafts(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Create("lobby-zones", apitest.Zone(40, 69))
	for _, row := range []struct {
		levelFrom, levelTo          int
		expectedCode, expectedField string
	}{
		{69, 80, "zone_overlap", "levelFrom"},
		{10, 40, "zone_overlap", "levelTo"},
		{1, 118, "zone_overlap", "levelTo"},
		{0, 9, "level_out_of_range", "levelFrom"},
		{102, 119, "level_out_of_range", "levelTo"},
		{102, 1 << 40, "level_out_of_range", "levelTo"},
		{20, 10, "level_range_reversed", "levelTo"},
	} {
		admin.Post("/editor/content/lobby-zones", apitest.Zone(row.levelFrom, row.levelTo)).
			RequireError(http.StatusConflict, row.expectedCode, row.expectedField)
	}
}

func TestAZoneCanGrowUpToItsNeighbour(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Create("lobby-zones", apitest.Zone(40, 69))
	zone := admin.Create("lobby-zones", apitest.Zone(10, 20))

	grown := admin.Update("lobby-zones", zone.With("levelTo", 39)).RequireOK()

	admin.Update("lobby-zones", grown.With("levelTo", 40)).RequireError(http.StatusConflict, "zone_overlap", "levelTo")
}

func TestConcurrentOverlappingZonesLeaveOne(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	actual := countStatuses(func(index int) *apitest.Response {
		return admin.Post("/editor/content/lobby-zones", apitest.Zone(10+index, 50))
	})
	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 15}, actual)
}

func TestEveryLevelFieldIsLimitedToTheTower(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	for recordType, field := range map[string]string{"destinations": "level", "restaurants": "level", "building-facts": "levelTo"} {
		admin.Post("/editor/content/"+recordType, apitest.Fixture(recordType).With(field, 119)).
			RequireError(http.StatusConflict, "level_out_of_range", field)
	}
}

func TestBuildingFactsMayNest(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Create("building-facts", apitest.Fixture("building-facts"))
	admin.Create("building-facts", apitest.Fixture("building-facts").With("levelFrom", 20).With("levelTo", 20))
	assert.Len(t, admin.List("/editor/content/building-facts"), 2)
}

func TestThereIsOneBuilding(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Create("building", apitest.Fixture("building"))
	admin.Post("/editor/content/building", apitest.Fixture("building")).RequireError(http.StatusConflict, "building_exists", "")
}

func TestADateHasOneHoliday(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Create("holidays", apitest.Fixture("holidays"))
	admin.Post("/editor/content/holidays", apitest.Fixture("holidays")).RequireError(http.StatusConflict, "holiday_exists", "date")
}
