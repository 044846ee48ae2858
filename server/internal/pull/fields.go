package pull

import (
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
)

func (r pageReader) readFields(page *contract.Changes) error {
	var fields []catalog.Field
	if err := r.selectVersionRange(page.Version).Omit("timestamps").Find(&fields).Error; err != nil {
		return err
	}
	for _, field := range fields {
		isHidden := field.MembersOnly && !r.isMember
		switch {
		// A public viewer can hold a field from before it became members-only.
		case field.DeletedAt != nil, isHidden && r.since > 0:
			page.Fields = append(page.Fields, newTombstone(field.ID))
		case !isHidden:
			page.Fields = append(page.Fields, toContractField(field))
		}
	}
	return nil
}

func toContractField(field catalog.Field) contract.Field {
	return contract.Field{
		ID:          field.ID,
		Label:       field.Label,
		Type:        field.Type,
		Mandatory:   field.Mandatory,
		ShowInList:  field.ShowInList,
		Searchable:  field.Searchable,
		MembersOnly: field.MembersOnly,
		IsCount:     field.IsCount,
		ShowTotal:   field.ShowTotal,
		IsDueDate:   field.IsDueDate,
		Format:      field.Format,
		Order:       field.SortOrder,
	}
}
