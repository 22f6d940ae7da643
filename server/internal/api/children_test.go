package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/api/apitest"
)

var childFields = map[string]string{"routes": "steps", "shuttle-lines": "departures"}

// newStep returns a step that its floorLabel identifies. order may be nil.
func newStep(floorLabel string, order any) apitest.Object {
	return apitest.Object{"text": apitest.Text("Go", ""), "floorLabel": floorLabel, "order": order}
}

func saveSteps(admin *apitest.Client, steps ...apitest.Object) (floorLabels []string) {
	return apitest.Pluck(admin.Create("routes", apitest.Fixture("routes").With("steps", steps)).List("steps"), "floorLabel")
}

func TestStepsAreSortedByTheirOrder(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	assert.Equal(t, []string{"A", "B", "C"}, saveSteps(admin, newStep("C", 20), newStep("A", 0), newStep("B", 10)))
}

func TestStepsKeepTheirPositionsIfOneHasNoOrder(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	assert.Equal(t, []string{"A", "B", "C"}, saveSteps(admin, newStep("A", 1), newStep("B", nil), newStep("C", 2)))
}

func TestANewRecordMayOmitItsChildren(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	for recordType, field := range childFields {
		assert.Equal(t, []any{}, admin.Create(recordType, apitest.Fixture(recordType).Without(field))[field])
	}
}

func TestAnUpdateMustCarryItsChildren(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	for recordType, field := range childFields {
		record := admin.Create(recordType, apitest.Fixture(recordType))
		admin.Update(recordType, record.Without(field)).RequireError(http.StatusBadRequest, "required", field)
	}
}
