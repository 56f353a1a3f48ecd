package tariffs

import (
	"cmp"
	"encoding/json"
	"fmt"
	"math"
	"slices"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/validation"
)

// validateTable refuses a table that a phone could not score with, and names the first field at fault.
func validateTable(table api.TariffTable) error {
	if err := validateSchema(table); err != nil {
		return err
	}
	for index := range table.Acts {
		if err := validateAct(table, index); err != nil {
			return err
		}
	}
	return cmp.Or(
		validateNightHours(table.Surcharges),
		validateBands(table.Travel.DailyBands),
		validateDecimals("travel.sharedIfiCoefficient", table.Travel.SharedIfiCoefficient),
	)
}

func validateSchema(table api.TariffTable) error {
	document, err := api.LoadDocument()
	if err != nil {
		return err
	}
	content, err := json.Marshal(table)
	if err != nil {
		return fmt.Errorf("encode tariff version %q: %w", table.Version, err)
	}
	var value any
	if err := json.Unmarshal(content, &value); err != nil {
		return fmt.Errorf("decode tariff version %q: %w", table.Version, err)
	}
	if failure := validation.ValidateValue(document.Components.Schemas["TariffTable"].Value, value); failure != nil {
		return failure
	}
	return nil
}

func validateAct(table api.TariffTable, index int) error {
	act := table.Acts[index]
	path := fmt.Sprintf("acts.%d.", index)
	if findActIndex(table, act.Code) != index {
		return apierror.InvalidField(path+"code", fmt.Sprintf("act code %q is listed twice", act.Code))
	}
	if _, hasRate := table.RatesCents[act.LetterKey]; !hasRate {
		return apierror.InvalidField(path+"letterKey", fmt.Sprintf("letter key %q is not in ratesCents", act.LetterKey))
	}
	if !slices.ContainsFunc(table.Families, func(family api.ActFamily) bool { return family.Code == act.Family }) {
		return apierror.InvalidField(path+"family", fmt.Sprintf("family %q is not in families", act.Family))
	}
	if (act.Cumulation == api.TariffActCumulationGroup) != (act.Group != nil) {
		return apierror.InvalidField(path+"group", "group must be set if and only if cumulation is group")
	}
	return cmp.Or(
		validateDecimals(path+"coefficient", act.Coefficient),
		validateActCodes(table, path+"prescribedWith", act.PrescribedWith),
		validateActCodes(table, path+"limits.notInVisitWith", act.Limits.NotInVisitWith),
		validateActCodes(table, path+"limits.notOnDayWith", act.Limits.NotOnDayWith),
	)
}

func findActIndex(table api.TariffTable, code string) int {
	return slices.IndexFunc(table.Acts, func(act api.TariffAct) bool { return act.Code == code })
}

func validateActCodes(table api.TariffTable, field string, codes *api.ActCodes) error {
	if codes == nil {
		return nil
	}
	for _, code := range *codes {
		if findActIndex(table, code) == -1 {
			return apierror.InvalidField(field, fmt.Sprintf("act code %q is not in acts", code))
		}
	}
	return nil
}

// Phones compute amounts in whole hundredths of a coefficient.
func validateDecimals(field string, coefficient float64) error {
	if math.Round(coefficient*100)/100 != coefficient {
		return apierror.InvalidField(field, fmt.Sprintf("coefficient %v has more than two decimals", coefficient))
	}
	return nil
}

func validateNightHours(rules api.SurchargeRules) error {
	night, deepNight := rules.Night, rules.DeepNight
	if night.Start <= night.End {
		return apierror.InvalidField("surcharges.night", fmt.Sprintf("hours %s to %s do not span midnight", night.Start, night.End))
	}
	if deepNight.Start < night.Start || deepNight.End > night.End {
		return apierror.InvalidField("surcharges.deepNight", fmt.Sprintf("hours %s to %s are not within night", deepNight.Start, deepNight.End))
	}
	return nil
}

func validateBands(bands []api.KilometreBand) error {
	for index := 1; index < len(bands); index++ {
		if bands[index].Percent >= bands[index-1].Percent {
			field := fmt.Sprintf("travel.dailyBands.%d.percent", index)
			return apierror.InvalidField(field, fmt.Sprintf("percent %d is not below the previous band's", bands[index].Percent))
		}
	}
	return nil
}
